import { X509Certificate } from 'node:crypto';
import type { FieldErrors } from '../../http/ApiError.js';
import type { DriverDevice, DriverTag } from '../driver.js';
import type { DeviceOptions } from '../driverOptions.js';
import { VALUE_PLACEHOLDER } from './commandPayload.js';
import { convertToWord } from './json/fieldValues.js';
import { findPathProblem } from './json/jsonPath.js';
import { findTopicProblem, parseBrokerAddress } from './mqttAddress.js';
import { getSparkplugIds } from './sparkplug/sparkplugTopics.js';

type Problems = Record<string, string | undefined>;

function convertToFieldErrors(problems: Problems): FieldErrors {
  return Object.fromEntries(
    Object.entries(problems).filter((entry): entry is [string, string] => !!entry[1]),
  );
}

function findCertificateProblem(pem: string): string | undefined {
  try {
    new X509Certificate(pem);
    return undefined;
  } catch {
    return 'Paste the whole certificate, from -----BEGIN CERTIFICATE----- to its last line.';
  }
}

function findSparkplugIdProblem(id: string): string | undefined {
  return id.includes('/') || findTopicProblem(id) ? 'Enter a name without /, + or #.' : undefined;
}

function findSparkplugProblems(options: DeviceOptions): Problems {
  const { sparkplugGroupId: groupId, sparkplugEdgeNodeId: edgeNodeId, sparkplugDeviceId: deviceId } = options;
  if (!groupId && !edgeNodeId && !deviceId) return {};
  return {
    'options.sparkplugGroupId': groupId ? findSparkplugIdProblem(groupId) : 'Enter the group ID.',
    'options.sparkplugEdgeNodeId': edgeNodeId
      ? findSparkplugIdProblem(edgeNodeId)
      : 'Enter the edge node ID.',
    'options.sparkplugDeviceId': deviceId && findSparkplugIdProblem(deviceId),
  };
}

export function validateMqttDevice({ address, options }: DriverDevice): FieldErrors {
  const { availabilityTopic, caCertificate } = options;
  return convertToFieldErrors({
    address: parseBrokerAddress(address)
      ? undefined
      : 'Enter mqtt://host or mqtts://host, with :port if needed.',
    'options.availabilityTopic': availabilityTopic && findTopicProblem(availabilityTopic),
    'options.caCertificate': caCertificate && findCertificateProblem(caCertificate),
    ...findSparkplugProblems(options),
  });
}

function findCommandTopicProblem({
  address,
  writable,
  options: { commandTopic },
}: DriverTag): string | undefined {
  if (!commandTopic) return writable ? 'Enter the topic on which the device takes commands.' : undefined;
  if (commandTopic === address) return 'Use a different topic from the one that is read.';
  return findTopicProblem(commandTopic);
}

export function validateMqttTag(tag: DriverTag, device: DriverDevice): FieldErrors {
  // Any text can be a Sparkplug metric's name, and the birth message gives the rest.
  if (getSparkplugIds(device.options)) return {};

  const { valuePath, qualityPath, timestampPath, trueValue, falseValue, commandTemplate } = tag.options;
  const missingPathProblem = qualityPath || timestampPath ? 'Enter the path of the value too.' : undefined;
  const hasSameWords = !!trueValue && convertToWord(trueValue) === convertToWord(falseValue);
  const lacksPlaceholder = !!commandTemplate && !commandTemplate.includes(VALUE_PLACEHOLDER);
  return convertToFieldErrors({
    address: findTopicProblem(tag.address),
    'options.valuePath': valuePath ? findPathProblem(valuePath) : missingPathProblem,
    'options.qualityPath': qualityPath && findPathProblem(qualityPath),
    'options.timestampPath': timestampPath && findPathProblem(timestampPath),
    'options.falseValue': hasSameWords ? 'Use different words for on and off.' : undefined,
    'options.commandTopic': findCommandTopicProblem(tag),
    'options.commandTemplate': lacksPlaceholder
      ? `Put ${VALUE_PLACEHOLDER} where the value goes.`
      : undefined,
  });
}
